import { useEffect, useState } from 'react';
import { describeError } from '../../components/describe_error.js';

// Gives {value} or {error} once `read` has answered. It is asked again when it or `revision` changes, and the
// last answer stays meanwhile.
export function useRead(read, revision) {
    const [answer, setAnswer] = useState({});
    useEffect(() => {
        let isWanted = true;
        read().then(
            (value) => isWanted && setAnswer({ value }),
            (failure) => isWanted && setAnswer({ error: describeError(failure) }),
        );
        return () => void (isWanted = false);
    }, [read, revision]);
    return answer;
}
