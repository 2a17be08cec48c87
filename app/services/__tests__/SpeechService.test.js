import * as Speech from 'expo-speech';

import { deviceSpeech, selectVoice } from '../SpeechService';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  stop: jest.fn(async () => {}),
  speak: jest.fn((text, { onDone }) => onDone()),
}));

const buildVoice = (language, identifier = language) => ({ language, identifier });

describe('selectVoice', () => {
  test.each(['zh-CN', 'zh_CN', 'zh-Hans-CN', 'cmn-CN', 'zh-TW', 'zh'])('%s is Mandarin', (tag) => {
    expect(selectVoice([buildVoice(tag)], 'zh-CN')).toEqual(buildVoice(tag));
  });

  test.each(['zh-HK', 'zh-Hant-HK', 'zh-MO', 'yue-HK', 'zh-yue', 'zha', 'ja-JP'])(
    '%s is not Mandarin',
    (tag) => {
      expect(selectVoice([buildVoice(tag)], 'zh-CN')).toBeUndefined();
    },
  );

  test.each([
    ['the mainland to Taiwan', 'zh-CN', buildVoice('zh-CN'), buildVoice('zh-TW')],
    ['the chosen English', 'en-GB', buildVoice('en-GB'), buildVoice('en-US')],
    [
      'an offline voice',
      'zh-CN',
      buildVoice('zh-TW', 'cmn-tw-x-ctc-local'),
      buildVoice('zh-CN', 'cmn-cn-x-ccc-network'),
    ],
    [
      'a standard voice to a robotic one',
      'zh-CN',
      buildVoice('zh-CN', 'com.apple.voice.compact.zh-CN.Tingting'),
      buildVoice('zh-CN', 'com.apple.eloquence.zh-CN.Grandma'),
    ],
    [
      'a standard voice to a novelty one',
      'en-US',
      buildVoice('en-US', 'com.apple.voice.compact.en-US.Samantha'),
      buildVoice('en-US', 'com.apple.speech.synthesis.voice.Bubbles'),
    ],
  ])('prefers %s', (_, language, expectedVoice, otherVoice) => {
    expect(selectVoice([otherVoice, expectedVoice], language)).toBe(expectedVoice);
  });
});

describe('speakText', () => {
  beforeEach(() => {
    Speech.getAvailableVoicesAsync.mockResolvedValue([buildVoice('zh-CN', 'tingting')]);
  });

  test('names the Mandarin voice explicitly', async () => {
    expect(await deviceSpeech.speakText('你好', 'zh-CN')).toBe('ended');
    expect(Speech.speak).toHaveBeenCalledWith(
      '你好',
      expect.objectContaining({ voice: 'tingting' }),
    );
  });

  test('stops the previous utterance first, because the engine queues them', async () => {
    await deviceSpeech.speakText('你好', 'zh-CN');

    const [stopOrder] = Speech.stop.mock.invocationCallOrder;
    expect(stopOrder).toBeLessThan(Speech.speak.mock.invocationCallOrder[0]);
  });

  test.each([
    ['has no Mandarin voice', async () => [buildVoice('en-US')]],
    ['cannot list its voices', () => Promise.reject(new Error('Engine failed'))],
  ])('stays silent when the phone %s', async (_, listVoices) => {
    Speech.getAvailableVoicesAsync.mockImplementation(listVoices);

    expect(await deviceSpeech.speakText('你好', 'zh-CN')).toBe('noVoice');
    expect(Speech.speak).not.toHaveBeenCalled();
  });

  test('reports an engine error', async () => {
    Speech.speak.mockImplementationOnce((text, { onError }) => onError());

    expect(await deviceSpeech.speakText('你好', 'zh-CN')).toBe('failed');
  });

  test('stays silent after a stop while the voices were loading', async () => {
    const outcome = deviceSpeech.speakText('你好', 'zh-CN');

    deviceSpeech.stopSpeaking();

    expect(await outcome).toBe('ended');
    expect(Speech.speak).not.toHaveBeenCalled();
  });
});
