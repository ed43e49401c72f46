import { Asset } from 'expo-asset';

export function assetUrl(asset: number): string {
  return Asset.fromModule(asset).uri;
}
