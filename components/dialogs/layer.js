import { View } from 'react-native';
import { InFrontContext, useInFront } from '../use_in_front.js';

// While something covers a layer, keys, the focus and screen readers all pass it by.
export default function Layer({ inFront, children, ...rest }) {
    const parentInFront = useInFront();
    return (
        <View collapsable={false} inert={!inFront} aria-hidden={!inFront} {...rest}>
            <InFrontContext value={parentInFront && inFront}>{children}</InFrontContext>
        </View>
    );
}
