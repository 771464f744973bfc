// Installs the loader for import(). A named import from 'expo' is evaluated only on first use.
import 'expo';
import './page.css';
import { setDynamicLoadingEnabled } from '@react-native-vector-icons/common';

// The page declares its own fonts. Left to itself, the icon library would fetch all 7,000 icons.
setDynamicLoadingEnabled(false);
