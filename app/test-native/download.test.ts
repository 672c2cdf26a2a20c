import {Platform, Share} from 'react-native';
import {download} from '../src/device/native/download';
import type {DownloadedFile} from '../src/device/ports';
import {downloads} from './phone/blobUtil';
import {contentsAt, disk} from './phone/disk';

const request = {
  url: 'https://crewline.test/orgs/1/submissions.xlsx',
  headers: {Authorization: 'Bearer token'},
  fileName: 'informes de año.xlsx',
  type: 'application/test',
};

async function handOver() {
  downloads.answer = {status: 200, body: 'cells'};
  return ((await download(request)) as DownloadedFile).handOver();
}

function runAndroid(version: number): void {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

if (Platform.OS === 'ios')
  test('the share sheet is given the file, and no copy stays', async () => {
    let shared: string | undefined;
    jest.spyOn(Share, 'share').mockImplementation(async ({url}) => {
      shared = contentsAt(url!);
      return {action: 'sharedAction'};
    });
    expect(await handOver()).toBe('offered');
    expect(shared).toBe('cells');
    expect(disk.files.size).toBe(0);
  });
else {
  test('the file goes to Downloads, and no other copy stays', async () => {
    runAndroid(29);
    expect(await handOver()).toBe('saved');
    expect(downloads.saved).toEqual({'Download/informes de año.xlsx': 'cells'});
    expect(disk.files.size).toBe(0);
  });

  test('before Android 10 it opens in another app', async () => {
    runAndroid(28);
    expect(await handOver()).toBe('offered');
    expect(downloads.opened.map(path => disk.files.get(path))).toEqual([
      'cells',
    ]);
  });
}

test('a refusal is read and not kept, and no redirect is followed', async () => {
  downloads.answer = {status: 403, body: '{"error":"Denegación"}'};
  expect(await download(request)).toEqual(downloads.answer);
  expect(downloads.asked).toMatchObject([
    {
      url: request.url,
      headers: request.headers,
      options: {followRedirect: false},
    },
  ]);
  expect(disk.files.size).toBe(0);
});

test('a download that is cut leaves no part of a file', async () => {
  downloads.answer = {status: 200, body: 'cel'};
  downloads.isCut = true;
  await expect(download(request)).rejects.toThrow('interrupted');
  expect(disk.files.size).toBe(0);
});
