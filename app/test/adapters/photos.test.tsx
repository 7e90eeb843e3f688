import { render, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { photoCapture } from '../../src/adapters/native/photo-capture.tsx';
import { photoStorage } from '../../src/adapters/native/photo-storage.ts';
import type { ViewfinderHandle } from '../../src/adapters/photo-capture.ts';
import { JPEG_BYTES } from '../fakes/jpeg.ts';
import { launchOnDuty } from '../support/actions.ts';
import { setUpBackend } from '../support/backend.ts';
import { draftIncident, sendReport, takePhoto } from '../support/report-actions.ts';

const mockFiles = new Map<string, Uint8Array>();
const mockPaths = { document: '' };
const mockWriteFile = jest.fn();
const mockTakePicture = jest.fn();
const mockEncodeJpeg = jest.fn();

jest.mock('expo-file-system', () => ({
  get Paths() {
    return mockPaths;
  },
  File: function File(...segments) {
    const uri = segments.join('/');
    return {
      uri,
      exists: mockFiles.has(uri),
      create: () => mockFiles.set(uri, new Uint8Array()),
      write: (bytes) => mockWriteFile(uri, bytes),
      bytes: async () => mockFiles.get(uri),
      delete() {
        if (!mockFiles.delete(uri)) throw new Error(`${uri} does not exist`);
      },
    };
  },
}));

jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = jest.requireActual('react');
  return {
    CameraView({ ref, onCameraReady }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
      useEffect(() => onCameraReady(), [onCameraReady]);
      return null;
    },
  };
});

jest.mock('expo-image-manipulator', () => {
  function resize({ width }) {
    async function saveAsync() {
      mockFiles.set('cache/resized.jpg', mockEncodeJpeg(width));
      return { uri: 'cache/resized.jpg' };
    }
    return { release: jest.fn(), renderAsync: async () => ({ release: jest.fn(), saveAsync }) };
  }
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: () => ({ resize }) } };
});

const backend = setUpBackend();

beforeEach(() => {
  mockFiles.clear();
  mockPaths.document = 'documents';
  mockWriteFile.mockImplementation(async (uri, bytes) => mockFiles.set(uri, bytes));
  mockEncodeJpeg.mockReset().mockReturnValue(JPEG_BYTES);
  mockTakePicture.mockImplementation(async () => {
    mockFiles.set('cache/picture.jpg', JPEG_BYTES);
    return { uri: 'cache/picture.jpg', width: 3000, height: 4000 };
  });
});

async function capturePhoto() {
  const ref = createRef<ViewfinderHandle>();
  await render(<photoCapture.Viewfinder ref={ref} isTorchOn={false} onReady={jest.fn()} onError={jest.fn()} />);
  return ref.current.takePhoto();
}

test('a portrait picture is scaled to a height of 2048 pixels', async () => {
  await capturePhoto();

  expect(mockEncodeJpeg.mock.calls).toEqual([[1536]]);
});

test('a photo above 2 MB is encoded again at a smaller size', async () => {
  mockEncodeJpeg.mockImplementation((width) => new Uint8Array(width * 2000));

  expect((await capturePhoto()).length).toBeLessThanOrEqual(2 * 1024 * 1024);
});

test('a capture leaves no file in the cache', async () => {
  await capturePhoto();

  expect([...mockFiles.keys()]).toEqual([]);
});

test('a camera that returns no picture is an error', async () => {
  mockTakePicture.mockResolvedValue(undefined);

  await expect(capturePhoto()).rejects.toThrow('no picture');
});

test('a failed write leaves no partial file', async () => {
  mockWriteFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(photoStorage.storePhoto('photo-id', JPEG_BYTES)).rejects.toThrow('ENOSPC');

  expect(await photoStorage.readPhoto('photo-id')).toBeNull();
});

test('deleting a missing photo succeeds', async () => {
  await expect(photoStorage.deletePhoto('photo-id')).resolves.toBeUndefined();
});

test('a photo is found after an update has moved the container', async () => {
  await photoStorage.storePhoto('photo-id', JPEG_BYTES);
  const [[uri, bytes]] = mockFiles;
  mockFiles.clear();
  mockFiles.set(`moved/${uri}`, bytes);
  mockPaths.document = 'moved/documents';

  expect(await photoStorage.readPhoto('photo-id')).toEqual(JPEG_BYTES);
});

test('scenario 7: a queued photo uploads after the cache directory was emptied', async () => {
  const { admin, phone } = await launchOnDuty(backend);
  Object.assign(phone.photoCapture, photoCapture);
  Object.assign(phone.photoStorage, photoStorage);
  phone.network.goOffline();
  await draftIncident();
  await takePhoto();
  await sendReport();

  for (const uri of mockFiles.keys()) if (!uri.startsWith('documents/')) mockFiles.delete(uri);
  phone.network.goOnline();

  await waitFor(async () =>
    expect((await admin.get('/events')).items).toMatchObject([{ photoKeys: [expect.any(String)], flags: [] }]),
  );
});
