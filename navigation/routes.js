import history from '../pages/history/routes.js';
import linking from '../pages/linking/routes.js';
import recentlyDeleted from '../pages/recently_deleted/routes.js';
import TodoList from '../pages/todo_list/todo_list.js';
import transfer from '../pages/transfer/routes.js';
import NoteScreen from './note_screen.js';

export const ROUTES = [
    { name: 'Note', path: 'note/:id', component: NoteScreen },
    { name: 'List', path: 'list/:id', component: TodoList },
    ...history,
    ...linking,
    ...recentlyDeleted,
    ...transfer,
];
