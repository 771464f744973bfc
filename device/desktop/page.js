import './page.css';
import { setDynamicLoadingEnabled } from '@react-native-vector-icons/common';

// The page declares its own fonts. Left to itself, the icon library would fetch all 7,000 icons.
setDynamicLoadingEnabled(false);
