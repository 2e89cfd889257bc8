import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactNode, useEffect, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {BriefingLocationField} from 'components/briefing/BriefingLocationField';
import {LIMIT_MESSAGE, PERIOD_LABELS} from 'components/briefing/briefingText';
import {DeleteBriefingRow} from 'components/briefing/DeleteBriefingRow';
import {PreviewSection} from 'components/briefing/PreviewSection';
import {Button} from 'components/content/Button';
import {RowGroup} from 'components/content/ListRow';
import {Notice} from 'components/content/Notice';
import {TabScrollView} from 'components/content/Screen';
import {DiscardGuard} from 'components/form/DiscardGuard';
import {SegmentedField} from 'components/form/SegmentedField';
import {TimeField} from 'components/form/TimeField';
import {ToggleField} from 'components/form/ToggleField';
import {useSaveBriefing} from 'hooks/useBriefings';
import {useLocation} from 'hooks/useLocations';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {useRuntime} from 'hooks/useRuntime';
import {deleteBriefing} from 'storage/briefings';
import {CARD_GAP, SCREEN_MARGIN} from 'theme';
import {type BriefingDraft, briefingDraftSchema} from 'types/briefing';
import {createId} from 'utils/id';

const PERIOD_SEGMENTS = Object.entries(PERIOD_LABELS).map(([value, label]) => ({value, label}));

interface BriefingFormProps {
  /** Undefined for a new briefing. */
  briefingId: string | undefined;
  defaultValues: BriefingDraft;
}

/** Closes its screen after a save or a deletion. */
export function BriefingForm({briefingId, defaultValues}: BriefingFormProps): ReactNode {
  const {services, storage} = useRuntime();
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const saveBriefing = useSaveBriefing();
  // One id for the life of the form, so that a double tap on Save creates one briefing.
  const [id] = useState(() => briefingId ?? createId());
  const [isFinished, setIsFinished] = useState(false);
  const {control, handleSubmit, setError, formState} = useForm({
    resolver: zodResolver(briefingDraftSchema),
    defaultValues,
  });
  const [locationId, time, period, enabled] = useWatch({control, name: ['locationId', 'time', 'period', 'enabled']});
  const location = useLocation(locationId);

  // Leaves after the render that turns the guard off.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  function saveDraft(draft: BriefingDraft): void {
    if (saveBriefing(id, draft)) {
      services.system.playHaptic('success');
      setIsFinished(true);
    } else {
      setError('root', {message: LIMIT_MESSAGE});
    }
  }

  function handleDelete(): void {
    deleteBriefing(storage.briefings, id);
    setIsFinished(true);
  }

  const errorMessage = formState.errors.root?.message;
  return (
    <>
      <TabScrollView>
        <TimeField control={control} name="time" label="Every day at" />
        <RowGroup>
          <BriefingLocationField control={control} />
          <SegmentedField
            control={control}
            name="period"
            label="Forecast"
            icon="partly-sunny-outline"
            segments={PERIOD_SEGMENTS}
          />
          <ToggleField control={control} name="enabled" label="Enabled" icon="notifications-outline" />
        </RowGroup>
        {location && <PreviewSection draft={{time, period, enabled}} location={location} />}
        {briefingId !== undefined && <DeleteBriefingRow onDelete={handleDelete} />}
      </TabScrollView>
      <View
        style={{
          gap: CARD_GAP,
          paddingHorizontal: SCREEN_MARGIN,
          paddingTop: 8,
          paddingBottom: insets.bottom + CARD_GAP,
        }}>
        {errorMessage !== undefined && <Notice tone="danger" icon="alert-circle-outline" message={errorMessage} />}
        <Button label="Save" onPress={() => void handleSubmit(saveDraft)()} />
      </View>
      <DiscardGuard hasUnsavedChanges={formState.isDirty && !isFinished} />
    </>
  );
}
