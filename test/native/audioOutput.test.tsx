import '../../src/locales/i18n';

import { readFileSync } from 'node:fs';

import { expect, it, jest } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import Video from 'react-native-video';

import { AudioOutput } from '../../src/components/player/AudioOutput';

function renderAudioOutput(dispatch = jest.fn()) {
  const file = { uri: 'file:///in-the-infusion-chair.m4a' };
  render(<AudioOutput playback={{ status: 'playing', pendingSeekSec: null, file, dispatch }} />);
  return screen.UNSAFE_getByType(Video).props;
}

it('keeps playing when the screen locks', () => {
  expect(renderAudioOutput()).toMatchObject({
    playInBackground: true,
    playWhenInactive: true,
    showNotificationControls: true,
    ignoreSilentSwitch: 'ignore',
  });
});

it('declares the audio background mode on iOS', () => {
  expect(readFileSync('ios/Sorrel/Info.plist', 'utf8')).toMatch(
    /<key>UIBackgroundModes<\/key>\s*<array>\s*<string>audio<\/string>/,
  );
});

it('declares the media playback service on Android', () => {
  expect(readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8')).toMatch(
    /VideoPlaybackService"[^>]*foregroundServiceType="mediaPlayback"/,
  );
});

it('shows only neutral metadata on the lock screen', () => {
  expect(renderAudioOutput().source.metadata).toEqual({ title: 'A moment for you', artist: 'Sorrel' });
});

it('pauses when the headphones are disconnected', () => {
  const dispatch = jest.fn();
  renderAudioOutput(dispatch).onAudioBecomingNoisy();
  expect(dispatch).toHaveBeenCalledWith({ type: 'pause' });
});

it('pauses when a call takes the audio focus', () => {
  const dispatch = jest.fn();
  renderAudioOutput(dispatch).onAudioFocusChanged({ hasAudioFocus: false });
  expect(dispatch).toHaveBeenCalledWith({ type: 'pause' });
});
