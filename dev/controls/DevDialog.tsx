import type { ReactNode } from 'react';
import { Modal, ScrollView } from 'react-native';

import { Card } from '@/components/shared/Card';
import { SectionTitle } from '@/components/shared/Section';

interface DevDialogProps {
  title: string;
  children: ReactNode;
}

export function DevDialog({ title, children }: DevDialogProps): ReactNode {
  return (
    <Modal transparent aria-label={title}>
      <ScrollView
        className="bg-background/80"
        contentContainerClassName="grow justify-center p-6"
        keyboardShouldPersistTaps="handled"
      >
        <Card>
          <SectionTitle title={title} />
          {children}
        </Card>
      </ScrollView>
    </Modal>
  );
}
