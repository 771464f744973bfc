import { StyleSheet } from 'react-native';
import TextField from '../../components/text_field.js';
import { useStyles } from '../../theme/use_styles.js';
import { PHRASE_WORDS, splitPhrase } from '../../vault/keys/recovery_phrase.js';

// No correction or spelling check: a keyboard would learn the words, and a browser might send them away.
export default function PhraseField({ value, ...rest }) {
    const styles = useStyles(makeStyles);
    return (
        <TextField
            label="Recovery phrase"
            hint={`${splitPhrase(value).length} of ${PHRASE_WORDS} words`}
            value={value}
            multiline
            autoCapitalize="none"
            autoCorrect={false}
            spellCheck={false}
            importantForAutofill="no"
            style={styles.phrase}
            {...rest}
        />
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({ phrase: { minHeight: 168, lineHeight: 24, fontFamily: theme.fonts.mono } });
