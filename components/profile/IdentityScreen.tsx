import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createFormResolver } from '@/components/shared/formResolver';
import { FormScreen } from '@/components/shared/FormScreen';
import { identityFormSchema, type IdentityFormValues } from '@/lib/domain/profile';
import { useProfile, useStores } from '@/lib/stores/hooks';

import { IdentityFields } from './IdentityFields';

export function IdentityScreen(): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const { displayName, shadowDescription } = useProfile();
  const form = useForm<IdentityFormValues>({
    resolver: createFormResolver(identityFormSchema),
    defaultValues: { displayName, shadowDescription },
  });
  return (
    <FormScreen
      form={form}
      title={t('profile.identityTitle')}
      tone="accent"
      onSave={stores.profile.save}
    >
      <IdentityFields form={form} />
    </FormScreen>
  );
}
