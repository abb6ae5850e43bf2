import { describe, expect, it, jest } from '@jest/globals';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import { createPhoneSharing } from './phoneSharing';

jest.useFakeTimers();

/** Returns the file that the share sheet received. */
async function shareReport(platform, fileName = 'report.txt') {
  jest.replaceProperty(Platform, 'OS', platform);
  await createPhoneSharing().shareFile({ fileName, mimeType: 'text/plain', content: 'Findings' });
  return new File(Share.open.mock.lastCall[0].url);
}

describe('createPhoneSharing', () => {
  it('deletes the file when the iOS share sheet closes', async () => {
    expect((await shareReport('ios')).exists).toBe(false);
  });

  it('deletes the file when the share sheet fails', async () => {
    Share.open.mockRejectedValueOnce(new Error('No activity'));
    await expect(shareReport('ios')).rejects.toThrow('No activity');
    expect(new File(Share.open.mock.lastCall[0].url).exists).toBe(false);
  });

  it('keeps the file for the receiving Android app', async () => {
    expect((await shareReport('android')).textSync()).toBe('Findings');
  });

  it('deletes the file after two minutes on Android', async () => {
    const file = await shareReport('android');
    jest.advanceTimersByTime(120_000);
    expect(file.exists).toBe(false);
  });

  it('deletes the files of an earlier launch', async () => {
    const file = await shareReport('android');
    createPhoneSharing();
    expect(file.exists).toBe(false);
  });

  it('replaces path separators in the file name', async () => {
    expect((await shareReport('ios', '../scan 1/2.txt')).name).toBe('..-scan 1-2.txt');
  });

  it('does not treat a dismissed share sheet as a failure', async () => {
    await createPhoneSharing().shareText('Oats');
    expect(Share.open).toHaveBeenCalledWith({ message: 'Oats', failOnCancel: false });
  });
});

describe('shareDownload', () => {
  const download = {
    url: 'https://sorrel.example/me/export',
    headers: { Authorization: 'Bearer token' },
    fileName: 'export.zip',
    mimeType: 'application/zip',
    signal: new AbortController().signal,
    onProgress: () => undefined,
  };

  it('shares the file that it downloaded with the headers', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest
      .spyOn(File, 'downloadFileAsync')
      .mockImplementationOnce(async (_url, file, { headers }) => file.write(headers.Authorization));
    await createPhoneSharing().shareDownload(download);
    expect(new File(Share.open.mock.lastCall[0].url).textSync()).toBe('Bearer token');
  });

  it('shares nothing after an interrupted download', async () => {
    Share.open.mockClear();
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('Connection reset'));
    await expect(createPhoneSharing().shareDownload(download)).rejects.toThrow('Connection reset');
    expect(Share.open).not.toHaveBeenCalled();
  });
});
