import { Fragment, memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useStyles } from '../../../theme/use_styles.js';
import TwinText from './twin_text.js';

// Gives an empty last line its height.
const ZERO_WIDTH_SPACE = '\u200b';

function MarkedBlock({ text, offset = 0, matches = [], target }) {
    const styles = useStyles(makeStyles);
    const between = (start = offset, end = Infinity) => text.slice(start - offset, end - offset);
    return (
        <TwinText>
            {matches.map((match, index) => (
                <Fragment key={index}>
                    {between(matches[index - 1]?.end, match.start)}
                    <Text style={match === target ? styles.target : styles.match}>
                        {between(match.start, match.end)}
                    </Text>
                </Fragment>
            ))}
            {between(matches[matches.length - 1]?.end)}
            {text.endsWith('\n') && ZERO_WIDTH_SPACE}
        </TwinText>
    );
}

export default memo(MarkedBlock);

const makeStyles = (theme) =>
    StyleSheet.create({
        match: { borderRadius: 3, backgroundColor: theme.colors.accentSoft },
        target: { borderRadius: 3, backgroundColor: `${theme.colors.accent}${theme.dark ? '80' : '66'}` },
    });
