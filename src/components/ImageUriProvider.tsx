import { createContext, useContext } from 'react';

/** Turns a record's image URL or an asset reference into a URI that the device can load. */
type ResolveImageUri = (imageReference: string) => string;

const ImageUriContext = createContext<ResolveImageUri>(imageReference => imageReference);

export const ImageUriProvider = ImageUriContext.Provider;

export function useImageUri(): ResolveImageUri {
  return useContext(ImageUriContext);
}
