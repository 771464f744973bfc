import Compare from './compare.js';
import History from './history.js';

export default [
    { name: 'History', path: 'note/:id/history', component: History },
    { name: 'Compare', path: 'note/:id/compare', component: Compare },
];
