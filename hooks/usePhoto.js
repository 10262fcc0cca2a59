import { launchImageLibraryAsync } from 'expo-image-picker';
import { deletePhoto, putPhoto } from '../api/accountApi';
import { ACCOUNT_DATA } from './useAccount';
import { useChange } from './useChange';

// The system's picker needs no permission. Cropping also turns a phone's HEIC into a JPEG.
const SQUARE_PHOTO = { mediaTypes: ['images'], allowsEditing: true, aspect: [1, 1], quality: 0.7 };

async function pickBytes() {
  try {
    const { canceled, assets } = await launchImageLibraryAsync(SQUARE_PHOTO);
    // On a phone this is Expo's fetch, which reads file: addresses.
    return canceled ? null : await (await fetch(assets[0].uri)).arrayBuffer();
  } catch (cause) {
    throw new Error("We couldn't open that picture. Try another.", { cause });
  }
}

async function choosePhoto() {
  const bytes = await pickBytes();
  return bytes && putPhoto(bytes);
}

export const useChoosePhoto = () =>
  useChange(choosePhoto, { stale: ACCOUNT_DATA, done: 'Photo saved' });

export const useRemovePhoto = () =>
  useChange(deletePhoto, { stale: ACCOUNT_DATA, done: 'Photo removed' });
