import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { DomUtils, parseDocument } from 'htmlparser2';
import { buildAndroidViews } from '../../extensions/widgets/android_views.js';
import { buildWidgetContent } from '../../extensions/widgets/widget_content.js';
import { startPhone } from './support/phone.js';

// The launcher rejects the whole widget if a view's class lacks the setter for one of these properties.
const VIEW_CLASSES = {
    text: 'TextView',
    color: 'TextView',
    image: 'ImageView',
    tint: 'ImageView',
    children: 'LinearLayout',
};
const SETTINGS = { themeColor: 'blue', appearance: 'system' };

const getResourceUrl = (name) => new URL(`../../extensions/widgets/res/${name}.xml`, import.meta.url);
const getViewId = (element) => element.attribs['android:id']?.replace('@+id/', '');

// Binds `views` to the shipped `layout` as RemoteViewsBuilder.kt does, and returns them in document order.
function inflateLayout({ layout, views }) {
    const document = parseDocument(readFileSync(getResourceUrl(`layout/${layout}`), 'utf8'), {
        xmlMode: true,
    });
    const elements = DomUtils.findAll(getViewId, document);
    assert.deepEqual(elements.map(getViewId), Object.keys(views));
    return elements.flatMap((element) => {
        const view = views[getViewId(element)];
        for (const [property, viewClass] of Object.entries(VIEW_CLASSES)) {
            if (property in view) assert.equal(element.name, viewClass);
        }
        if (view.image)
            assert.ok(existsSync(getResourceUrl(`drawable/${view.image}`)), `missing drawable ${view.image}`);
        return [view, ...(view.children ?? []).flatMap(inflateLayout)];
    });
}

function renderWidget(widgetName, vault) {
    const views = inflateLayout(buildAndroidViews(buildWidgetContent(vault, SETTINGS))[widgetName]);
    const collectValues = (property) => views.flatMap((view) => view[property] ?? []);
    return {
        texts: collectValues('text'),
        images: collectValues('image'),
        urls: collectValues('url'),
        tints: collectValues('tint'),
    };
}

test('the small Android layout opens the to-do list', () => {
    const { texts, urls } = renderWidget('todo', null);
    assert.deepEqual(texts, ['To-do', 'Tap to add an item']);
    assert.deepEqual(urls, ['foldaway://todo']);
});

test('the Android layouts have a light and a dark background', () => {
    for (const widgetName of ['todo', 'favorites']) {
        assert.deepEqual(renderWidget(widgetName, null).tints[0], { light: '#FAFAFA', dark: '#0A0A0A' });
    }
});

test('the medium Android layout shows a hint when there are no favorites', () => {
    assert.deepEqual(renderWidget('favorites', null).texts, ['Favorites', 'Star a note to pin it here']);
});

test('the medium Android layout shows a title and an icon for each item type', async (t) => {
    const { vault } = await startPhone(t);
    const ids = [
        await vault.createNote(null, { title: 'Lisbon' }),
        await vault.createFolder(null, 'Recipes'),
        await vault.defaultList(),
    ];
    await vault.setFavorite(ids, true);
    const { texts, images } = renderWidget('favorites', vault);
    assert.deepEqual(texts.sort(), ['Favorites', 'Lisbon', 'Recipes', 'To-do']);
    assert.deepEqual(images.sort(), ['widget_icon_folder', 'widget_icon_list', 'widget_icon_note']);
});

test('the medium Android layout links to a locked favorite under the title "Locked"', async (t) => {
    const { vault } = await startPhone(t, { passcode: '1234' });
    const id = await vault.createNote(null, { title: 'Card PINs' });
    await vault.setFavorite([id], true);
    await vault.lock(id);
    const { texts, images, urls } = renderWidget('favorites', vault);
    assert.deepEqual(texts, ['Favorites', 'Locked']);
    assert.deepEqual(images, ['widget_icon_lock']);
    assert.deepEqual(urls, ['foldaway://favorites', `foldaway://item/${id}`]);
});
