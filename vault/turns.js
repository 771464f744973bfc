// Gives a function that runs work one piece at a time, across every window where there are several.
export function createTurns(windows, name) {
    let last = Promise.resolve();
    return (work) => {
        const result = last.then(() => (windows ? windows.exclusive(name, work) : work()));
        last = result.catch(() => {});
        return result;
    };
}
