import { render } from '@testing-library/react-native';
import { requireNativeModule } from 'expo';
import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { createWidget } from 'expo-widgets';
import { AppRegistry, Platform } from 'react-native';
import { createExtensionParts } from '../../device/phone/extension_parts.js';
import { buildWidgetContent } from '../../extensions/widgets/widget_content.js';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-linking', () => ({ getInitialURL: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));
jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateSnapshot: jest.fn() })) }));

const WIDGET_CONTENT = buildWidgetContent(null, { themeColor: 'blue', appearance: 'system' });

const nativeModule = { addListener: jest.fn(), sendReply: jest.fn(), updateViews: jest.fn() };

function emitUrl(url) {
    const [, listener] = Linking.addEventListener.mock.lastCall;
    listener({ url });
}

async function mountRootComponent(initialUrl) {
    const [provideWrapper] = AppRegistry.setWrapperComponentProvider.mock.lastCall;
    const Wrapper = provideWrapper();
    Linking.getInitialURL.mockResolvedValue(initialUrl);
    render(<Wrapper>{null}</Wrapper>);
    await Linking.getInitialURL.mock.results.at(-1).value;
}

beforeEach(() => {
    jest.clearAllMocks();
    jest.spyOn(AppRegistry, 'setWrapperComponentProvider');
    requireNativeModule.mockReturnValue(nativeModule);
});

test('the initial URL is read each time the root component mounts', async () => {
    const { pendingLink } = createExtensionParts();
    for (const action of ['todo', 'favorites']) {
        await mountRootComponent(`foldaway://${action}`);
        expect(pendingLink.consumeLink()).toEqual({ action });
    }
});

test('a URL event becomes the pending link', () => {
    const { pendingLink } = createExtensionParts();
    emitUrl('foldaway://new-todo?text=Buy%20milk');
    expect(pendingLink.consumeLink()).toEqual({ action: 'new-todo', text: 'Buy milk' });
});

if (Platform.OS === 'android') {
    test('shared text prefills a note', () => {
        const { pendingLink } = createExtensionParts();
        getSharedPayloads.mockReturnValue([{ shareType: 'text', value: 'Lemon cake' }]);
        emitUrl('foldaway://expo-sharing');
        expect(pendingLink.consumeLink()).toEqual({ action: 'new-note', title: '', body: 'Lemon cake' });
        expect(clearSharedPayloads).toHaveBeenCalled();
    });

    test('a share without text is reported', () => {
        const { pendingLink } = createExtensionParts();
        getSharedPayloads.mockReturnValue([]);
        emitUrl('foldaway://expo-sharing');
        expect(pendingLink.consumeLink()).toEqual({ action: 'empty-share' });
    });

    test('the native module receives the views of both widgets as JSON', () => {
        createExtensionParts().widgets.updateContent(WIDGET_CONTENT);
        expect(JSON.parse(nativeModule.updateViews.mock.lastCall[0])).toMatchObject({
            todo: { layout: 'widget_todo' },
            favorites: { layout: 'widget_favorites' },
        });
    });
} else {
    test('each widget receives its own part of the content', () => {
        const { colors, todo, favorites } = WIDGET_CONTENT;
        createExtensionParts().widgets.updateContent(WIDGET_CONTENT);
        const [todoWidget, favoritesWidget] = createWidget.mock.results.map(({ value }) => value);
        expect(todoWidget.updateSnapshot).toHaveBeenCalledWith({ colors, todo });
        expect(favoritesWidget.updateSnapshot).toHaveBeenCalledWith({ colors, favorites });
    });

    test('the reply to a watch request carries its request id', async () => {
        createExtensionParts().watch.setRequestHandler(async (json) => `reply to ${json}`);
        const [, listener] = nativeModule.addListener.mock.lastCall;
        await listener({ requestId: 'request-1', json: '{}' });
        expect(nativeModule.sendReply).toHaveBeenCalledWith('request-1', 'reply to {}');
    });
}
