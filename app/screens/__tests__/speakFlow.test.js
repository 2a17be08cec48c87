import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildTranslation } from '../../../test/builders';
import { media } from '../../../test/fakeMedia';
import {
  advanceTime,
  enterText,
  getAllowance,
  getButton,
  holdButton,
  openTab,
  pressButton,
  pressButtonTwice,
  renderApp,
  restartApp,
  runAction,
  sendTouch,
  server,
  services,
  setAppState,
  setOffline,
  translateText,
} from '../../../test/renderApp';
import { CLIP_TAIL_MS } from '../../services/ClipRecorder';

const FAILURE_MESSAGE = "Couldn't reach the service, try again";
const CHINESE_TARGET = buildTranslation('toZh').target;

const listSentClips = () => server.listRequests('/translate/voice').map(({ body }) => body.audio);

async function openSpeak() {
  await renderApp();
  await openTab('Speak');
}

function activateWithScreenReader(name) {
  const button = getButton(name);
  const eventName = Platform.OS === 'ios' ? 'accessibilityTap' : 'accessibilityAction';
  return runAction(() => fireEvent(button, eventName, { nativeEvent: { actionName: 'activate' } }));
}

describe('voice', () => {
  beforeEach(openSpeak);

  test('a held clip becomes a bubble and uses one voice translation', async () => {
    await holdButton('I speak', 3000);

    expect(screen.getByText('Where is the exit?')).toBeOnTheScreen();
    expect(screen.getByText(CHINESE_TARGET)).toBeOnTheScreen();
    expect(screen.getByText('Voice 49/50')).toBeOnTheScreen();
  });

  test("the other person's button translates into English", async () => {
    await holdButton('They speak (中文)', 1000);

    expect(screen.getByText('On the left.')).toBeOnTheScreen();
  });

  test('a clip under 0.5 s is discarded with the hint', async () => {
    await holdButton('I speak', 400);

    expect(screen.getByRole('alert', { name: 'Hold to speak' })).toBeOnTheScreen();
    expect(listSentClips()).toEqual([]);
  });

  test('a screen reader starts and stops the recording with two activations', async () => {
    await activateWithScreenReader('I speak');
    await advanceTime(1000);
    expect(screen.getByLabelText('Listening')).toBeOnTheScreen();

    await activateWithScreenReader('I speak');
    await advanceTime(CLIP_TAIL_MS);

    expect(screen.getByText(CHINESE_TARGET)).toBeOnTheScreen();
  });

  test('sliding away cancels the clip and deletes its file', async () => {
    await sendTouch('I speak', 'responderGrant');
    await advanceTime(1000);
    await sendTouch('I speak', 'responderMove', -200);
    expect(screen.getByText('Release to cancel')).toBeOnTheScreen();

    await sendTouch('I speak', 'responderRelease', -200);
    await advanceTime(CLIP_TAIL_MS);

    expect(listSentClips()).toEqual([]);
    expect(services.files.deletedTemporaryUris).toHaveLength(1);
  });

  test('leaving the app cancels the recording', async () => {
    await sendTouch('I speak', 'responderGrant');
    await advanceTime(1000);

    await setAppState('background');
    await advanceTime(CLIP_TAIL_MS);

    expect(screen.queryByLabelText('Listening')).not.toBeOnTheScreen();
    expect(listSentClips()).toEqual([]);
  });

  test('a failed clip is kept, and only its successful retry is counted', async () => {
    server.failOnce('/translate/voice');
    await holdButton('I speak', 1000);
    expect(screen.getByRole('alert', { name: FAILURE_MESSAGE })).toBeOnTheScreen();
    expect(services.files.deletedTemporaryUris).toEqual([]);

    await pressButton('Send again');

    const [failedClip, retriedClip] = listSentClips();
    expect(retriedClip).toBe(failedClip);
    expect(getAllowance().voiceUsed).toBe(1);
  });

  test('a double tap on Send again sends once and offers no further retry', async () => {
    server.failOnce('/translate/voice');
    await holdButton('I speak', 1000);

    await pressButtonTwice('Send again');

    expect(screen.getAllByText(CHINESE_TARGET)).toHaveLength(1);
    expect(screen.queryByRole('button', { name: 'Send again' })).not.toBeOnTheScreen();
  });

  test('a clip without speech costs nothing', async () => {
    server.handlers['/translate/voice'] = () =>
      buildTranslation('toZh', { source: '', target: '' });

    await holdButton('I speak', 1000);

    expect(screen.getByRole('alert', { name: /No speech was heard/ })).toBeOnTheScreen();
    expect(getAllowance().voiceUsed).toBe(0);
  });

  test('going offline disables the hold buttons and says why', async () => {
    await setOffline(true);

    expect(getButton('I speak')).toBeDisabled();
    expect(screen.getByRole('alert', { name: /Translation needs internet/ })).toBeOnTheScreen();
  });
});

describe('microphone permission', () => {
  test('the first hold asks for it and records nothing', async () => {
    media.permissions.microphone = 'undetermined';
    await openSpeak();

    await holdButton('I speak', 1000);

    expect(media.permissions.microphone).toBe('granted');
    expect(listSentClips()).toEqual([]);
  });

  test('its explanation closes when it is granted in the system settings', async () => {
    media.permissions.microphone = 'denied';
    await openSpeak();
    await sendTouch('I speak', 'responderGrant');
    expect(getButton('Open settings')).toBeOnTheScreen();

    media.permissions.microphone = 'granted';
    await setAppState('active');

    expect(screen.queryByRole('button', { name: 'Open settings' })).not.toBeOnTheScreen();
  });
});

describe('text', () => {
  beforeEach(openSpeak);

  test('a failure keeps the text and costs nothing', async () => {
    server.failOnce('/translate/text');

    await translateText('Where is the exit?');

    expect(screen.getByRole('alert', { name: FAILURE_MESSAGE })).toBeOnTheScreen();
    expect(screen.getByLabelText('Text to translate')).toHaveDisplayValue('Where is the exit?');
    expect(getAllowance().textUsed).toBe(0);
  });

  test('more than 500 characters cannot be sent', async () => {
    await enterText('Text to translate', 'a'.repeat(501));

    expect(getButton('Translate')).toBeDisabled();
  });

  test('a correction replaces its bubble and uses a text translation', async () => {
    await holdButton('I speak', 1000);
    await pressButton('Correct the original');
    expect(screen.getByLabelText('Text to translate')).toHaveDisplayValue('Where is the exit?');

    await translateText('Where is exit B?');

    expect(screen.getByText('Where is exit B?')).toBeOnTheScreen();
    expect(screen.queryByText('Where is the exit?')).not.toBeOnTheScreen();
    expect(getAllowance()).toMatchObject({ voiceUsed: 1, textUsed: 1 });
  });

  test('the conversation survives a restart', async () => {
    await translateText('Where is the exit?');

    await restartApp();
    await openTab('Speak');

    expect(screen.getByText(CHINESE_TARGET)).toBeOnTheScreen();
  });

  test('Play aloud reads the translation in Mandarin', async () => {
    await translateText('Where is the exit?');

    await pressButton('Play aloud');

    expect(services.speech.speakText).toHaveBeenCalledWith(CHINESE_TARGET, 'zh-CN');
  });

  test('Play aloud says when the phone has no Mandarin voice', async () => {
    services.speech.speakText.mockResolvedValue('noVoice');
    await translateText('Where is the exit?');

    await pressButton('Play aloud');

    expect(screen.getByRole('alert', { name: /no Mandarin voice/ })).toBeOnTheScreen();
  });
});
