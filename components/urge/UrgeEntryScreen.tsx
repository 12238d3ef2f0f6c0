import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TriggerField } from '@/components/hijack/TriggerField';
import { useHijackSuggestions } from '@/components/hijack/useHijackSuggestions';
import { FormSafetyCard } from '@/components/safety/FormSafetyCard';
import { createFormResolver } from '@/components/shared/formResolver';
import { FormScreen } from '@/components/shared/FormScreen';
import { RecordLoader } from '@/components/shared/RecordLoader';
import { useDateFormat } from '@/components/shared/useDateFormat';
import { urgeFormSchema, type Urge, type UrgeFormValues } from '@/lib/domain/urge';
import { useStores } from '@/lib/stores/hooks';

function UrgeForm({ urge }: { urge: Urge }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const { urges } = useStores().journal;
  const suggestions = useHijackSuggestions();
  const form = useForm<UrgeFormValues>({
    resolver: createFormResolver(urgeFormSchema),
    defaultValues: { trigger: urge.trigger },
  });

  return (
    <FormScreen
      form={form}
      title={t('urge.entryTitle')}
      description={formatDateTime(urge.localDate, urge.localTime)}
      tone="success"
      onSave={(values) => urges.save({ ...urge, ...values })}
      onDelete={() => urges.remove(urge.id)}
    >
      <TriggerField
        control={form.control}
        name="trigger"
        label={t('urge.trigger')}
        suggestions={suggestions.triggers}
        tone="success"
      />
      <FormSafetyCard control={form.control} />
    </FormScreen>
  );
}

export function UrgeEntryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader collectionName="urges" id={id}>
      {(urge) => <UrgeForm urge={urge} />}
    </RecordLoader>
  );
}
