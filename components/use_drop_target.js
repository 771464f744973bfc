import { useStore } from './app_context.js';
import { createStore } from '../session/store.js';

export const ROOT_TARGET = 'root';

// The mouse's drag, if there is one: the ids that it carries, where it is, and the drop target beneath it.
export const drag = createStore({ ids: null, x: 0, y: 0, target: null });

// Marks a view as a folder that takes dropped items. Null is the root, and undefined takes nothing.
export function useDropTarget(folderId) {
    const target = folderId === null ? ROOT_TARGET : folderId;
    return { dataSet: { dropTarget: target }, over: useStore(drag, (state) => state.target === target) };
}
