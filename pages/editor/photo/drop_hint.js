import { StyleSheet, View } from 'react-native';
import EmptyState from '../../../components/empty_state.js';
import { useStyles } from '../../../theme/use_styles.js';

export default function DropHint() {
    const styles = useStyles(makeStyles);
    return (
        <View style={styles.hint}>
            <EmptyState icon="image-plus-outline" message="Drop to attach the photo" />
        </View>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        hint: {
            position: 'absolute',
            top: 0,
            bottom: 16,
            left: 16,
            right: 16,
            borderRadius: 12,
            borderWidth: 2,
            borderStyle: 'dashed',
            borderColor: theme.colors.accent,
            backgroundColor: `${theme.colors.page}F0`,
            pointerEvents: 'none',
        },
    });
