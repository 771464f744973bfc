// `daysAgo` is when it was last edited. A to-do that starts with "x " is done.
const folder = (title, daysAgo, contents, more) => ({ type: 'folder', title, daysAgo, contents, ...more });
const note = (title, daysAgo, body, more) => ({ type: 'note', title, daysAgo, body, ...more });
const list = (title, daysAgo, lines) => ({
    type: 'list',
    title,
    daysAgo,
    items: lines.map((line) => ({ text: line.replace(/^x /, ''), done: line.startsWith('x ') })),
});

const LISBON = `Land on the 12th, then the train to Cais do Sodré. The flat is up the hill, third door after the bakery.

Tuesday: the tile museum, early.
Wednesday: ferry across for lunch.
Thursday: nothing planned, on purpose.`;

const travel = folder('Travel', 0, [
    folder('Bookings', 1, [
        note('Flight out', 1, '12 May, 07:55 from the south terminal. Seats 14A and 14B.'),
        note('Flight home', 1, '19 May, 18:20. Leave the flat by three.'),
        note('The flat', 6, 'Keys are at the bakery until seven. Second floor, no lift.'),
        note('Train to Sintra', 8, 'From Rossio, every twenty minutes. Sit on the left.'),
    ]),
    folder('Passports', 5, [note('Renewal', 5, 'Runs out next March. New photos first.')], { locked: true }),
    note('Lisbon in May', 0, LISBON, { favorite: true, hasPhoto: true }),
    list('Packing', 1, [
        'x Passport',
        'x Plug adapter',
        'Walking shoes',
        'Sun cream',
        'A book for the train',
    ]),
    note('Card PINs', 4, 'Blue card 7316\nTravel card 0482', { favorite: true, locked: true }),
    note('Places to eat', 10, 'The tiled café by the ferry\nSardines at the corner place, cash only'),
]);

const house = folder('House', 3, [
    folder('Kitchen', 3, [
        note('Kitchen works', 3, 'The sink is in. We paid invoice 42 on Friday, tiles still to come.'),
        note('Measurements', 21, 'Window wall 312 cm\nFridge gap 61 cm\nCeiling 248 cm'),
    ]),
    note('Boiler', 40, 'Serviced in November. Top it up if the needle drops below one bar.'),
]);

const journal = folder(
    'Journal',
    2,
    [
        note('Sunday', 2, 'Walked to the weir and back without the phone. Must do that more.'),
        note('New year', 6, 'Fewer plans this time. Call home on Sundays.'),
    ],
    { locked: true },
);

export const SAMPLE_LIBRARY = [
    folder('Personal', 0, [house, journal, travel]),
    folder('Recipes', 19, [
        note('Sourdough', 19, '500 g flour, 360 g water, 100 g starter, 10 g salt.', { favorite: true }),
        note('Lentil soup', 33, 'An onion, two carrots, a mug of red lentils. Lemon at the very end.'),
    ]),
    folder('Work', 7, [
        folder('Admin', 12, [note('Invoice template', 12, 'Net 30, bank details at the foot')]),
        note('Invoices owed to me', 7, 'The bookshop, 640, since October', { locked: true }),
        list('Before the launch', 9, ['x Proofread the brochure', 'Book the room', 'Send the invitations']),
    ]),
];

export const SAMPLE_TODOS = ['Buy milk', 'Call the plumber', 'Renew the lease'];
