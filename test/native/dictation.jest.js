import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { dictation } from '../../device/phone/dictation.js';

jest.mock('expo-speech-recognition', () => ({
    ExpoSpeechRecognitionModule: {
        supportsOnDeviceRecognition: jest.fn(),
        getSupportedLocales: jest.fn(),
        requestMicrophonePermissionsAsync: async () => ({ granted: true }),
        addListener: jest.fn(),
        start: jest.fn(),
    },
}));

const { locale: DEVICE_LOCALE } = Intl.DateTimeFormat().resolvedOptions();

beforeEach(() => {
    jest.clearAllMocks();
    recognizer.supportsOnDeviceRecognition.mockReturnValue(true);
    recognizer.getSupportedLocales.mockResolvedValue({ installedLocales: [DEVICE_LOCALE] });
});

test('dictation is unavailable without on-device recognition', async () => {
    recognizer.supportsOnDeviceRecognition.mockReturnValue(false);
    expect(await dictation.isAvailable()).toBe(false);
});

test("the recognizer does not start when the device's locale is not installed", async () => {
    recognizer.getSupportedLocales.mockResolvedValue({ locales: [DEVICE_LOCALE], installedLocales: [] });
    await expect(dictation.listen({})).rejects.toMatchObject({ code: 'dictation' });
    expect(recognizer.start).not.toHaveBeenCalled();
});

test('the recognizer starts with on-device recognition required', async () => {
    await dictation.listen({});
    expect(recognizer.start).toHaveBeenCalledWith(
        expect.objectContaining({ lang: DEVICE_LOCALE, requiresOnDeviceRecognition: true }),
    );
});

test('an interim result replaces the previous one and follows the final ones', async () => {
    const onText = jest.fn();
    await dictation.listen({ onText });
    const [, emitResult] = recognizer.addListener.mock.calls.find(([eventName]) => eventName === 'result');
    emitResult({ isFinal: true, results: [{ transcript: 'Buy milk.' }] });
    emitResult({ isFinal: false, results: [{ transcript: ' Call' }] });
    emitResult({ isFinal: false, results: [{ transcript: ' Call Ana' }] });
    expect(onText).toHaveBeenLastCalledWith('Buy milk. Call Ana');
});
