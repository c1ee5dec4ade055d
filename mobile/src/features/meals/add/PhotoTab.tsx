import { MAX_DESCRIPTION_LENGTH } from '@weektide/core/api/food';
import type { ReactElement } from 'react';
import { Banner } from '@/design/components/Banner';
import { Card } from '@/design/components/Card';
import { TextField } from '@/design/components/TextField';
import { CameraPanel } from '../../photos/CameraPanel';
import { PhotoCard } from '../../photos/PhotoCard';
import type { AddMealFlow } from './useAddMealFlow';

const HINT_FIELD = { label: 'Add a hint (optional)', placeholder: 'Half eaten, no dressing' };
const DESCRIPTION_FIELD = {
  label: "What's in the photo?",
  placeholder: 'Grilled chicken, rice and broccoli',
};

export function PhotoTab({ flow }: { flow: AddMealFlow }): ReactElement {
  const { text, photo, hasPhotoEstimator, onChange } = flow;
  return (
    <>
      {!hasPhotoEstimator && (
        <Banner message="Estimates from a photo alone aren't available. We'll keep your photo with the meal, and estimate it from a few words." />
      )}
      {photo?.kind === 'photo' ? (
        <>
          <PhotoCard photo={photo} onRemove={() => onChange({ photo: null })} />
          <Card>
            <TextField
              {...(hasPhotoEstimator ? HINT_FIELD : DESCRIPTION_FIELD)}
              value={text}
              onChangeText={(newText) => onChange({ text: newText })}
              maxLength={MAX_DESCRIPTION_LENGTH}
              multiline
            />
          </Card>
        </>
      ) : (
        <CameraPanel
          mode="photo"
          onPhoto={(uri) => onChange({ photo: { kind: 'photo', uri } })}
          onDescribe={() => flow.selectTab('describe')}
        />
      )}
    </>
  );
}
