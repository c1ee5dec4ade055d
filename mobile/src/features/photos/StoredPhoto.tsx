import { Image, type ImageProps, type ImageSource } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { useServices } from '@/services/services';
import { useSession } from '@/services/session/sessionContext';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

type StoredPhotoProps = Pick<ImageProps, 'accessibilityLabel' | 'contentFit' | 'style'> & {
  photoKey: string;
};

/** Chooses its source once, on mount: the local file if there is one, else the server. */
function PhotoAttempt({
  photoKey,
  ...imageProps
}: StoredPhotoProps & { onError: () => void }): ReactElement {
  const { photoFiles } = useServices();
  const { http, storageKey, token } = useSession();
  const [source] = useState((): ImageSource => {
    const localUri = photoFiles.findUri(storageKey, photoKey);
    if (localUri) return { uri: localUri };
    return {
      uri: http.getUri({ url: `/media/${encodeURIComponent(photoKey)}` }),
      headers: { Authorization: `Bearer ${token}` },
      cacheKey: `${storageKey}/${photoKey}`,
    };
  });
  return <Image source={source} {...imageProps} />;
}

/** Is transparent until it loads, and retries, since a meal can sync before its photo is uploaded. */
export function StoredPhoto(props: StoredPhotoProps): ReactElement {
  const [attempt, setAttempt] = useState({ index: 0, hasFailed: false });

  useEffect(() => {
    if (!attempt.hasFailed) return;
    const timer = setTimeout(
      () => setAttempt({ index: attempt.index + 1, hasFailed: false }),
      Math.min(FIRST_RETRY_DELAY_MS * 2 ** attempt.index, MAX_RETRY_DELAY_MS),
    );
    return () => clearTimeout(timer);
  }, [attempt.index, attempt.hasFailed]);

  return (
    <PhotoAttempt
      key={`${props.photoKey}:${attempt.index}`}
      {...props}
      onError={() => setAttempt({ ...attempt, hasFailed: true })}
    />
  );
}
