import type { Problem } from '@factory-ops/domain/common/problems';
import { Refusal } from '@factory-ops/domain/common/refusal';
import type { LocalFile } from '@factory-ops/outbox/entry';
import { useState } from 'react';

import { compressPhoto, type PickedPhoto } from '@/lib/compress-photo';
import { pickPhotos } from '@/lib/pickers';

export type PhotoSource = 'camera' | 'library';

export interface PhotoAdding {
  /** How many photos are still being compressed. */
  preparing: number;
  room: number;
  problem: Problem | undefined;
  denied: PhotoSource | undefined;
  cameraOpen: boolean;
  choose(source: PhotoSource): Promise<void>;
  add(picked: PickedPhoto[]): Promise<void>;
  closeCamera(): void;
}

/** Takes photos from either source to `onPhoto`, compressed. One bad photo does not stop the others. */
export function usePhotoAdding(count: number, max: number, onPhoto: (photo: LocalFile) => void): PhotoAdding {
  const [preparing, setPreparing] = useState(0);
  const [problem, setProblem] = useState<Problem>();
  const [denied, setDenied] = useState<PhotoSource>();
  const [cameraOpen, setCameraOpen] = useState(false);
  const room = max - count - preparing;
  const tooMany: Problem = { code: 'too_many_photos', params: { max } };
  const report = (error: unknown) =>
    setProblem(error instanceof Refusal ? error.body : { code: 'photo_not_added' });

  async function add(picked: PickedPhoto[]): Promise<void> {
    const fitting = picked.slice(0, room);
    if (fitting.length < picked.length) setProblem(tooMany);
    setPreparing((waiting) => waiting + fitting.length);
    // One at a time: a cheap phone has memory for one decoded photo.
    for (const photo of fitting) {
      await compressPhoto(photo).then(onPhoto, report);
      setPreparing((waiting) => waiting - 1);
    }
  }

  async function fromCamera(): Promise<void> {
    const { requestCamera } = await import('@/lib/camera');
    if (await requestCamera()) setCameraOpen(true);
    else setDenied('camera');
  }

  async function fromLibrary(): Promise<void> {
    const picked = await pickPhotos(room);
    if (picked === 'denied') setDenied('library');
    else await add(picked);
  }

  async function choose(source: PhotoSource): Promise<void> {
    setDenied(undefined);
    setProblem(room > 0 ? undefined : tooMany);
    if (room > 0) await (source === 'camera' ? fromCamera() : fromLibrary()).catch(report);
  }

  return {
    preparing,
    room,
    problem,
    denied,
    cameraOpen,
    choose,
    add,
    closeCamera: () => setCameraOpen(false),
  };
}
