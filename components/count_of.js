const numbers = new Intl.NumberFormat('en');

// "1 note", "1,200 notes".
export const countOf = (count, noun, plural = `${noun}s`) =>
    `${numbers.format(count)} ${count === 1 ? noun : plural}`;
