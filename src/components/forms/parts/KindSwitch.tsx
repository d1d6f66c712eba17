import { memo, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { SegmentedControl } from '@/components/buttons/SegmentedControl';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { IEditorForm } from '@/lib/types/forms';

const KINDS = [
  { value: 'task', labelKey: 'item.task' },
  { value: 'reminder', labelKey: 'item.reminder' },
  { value: 'anytime', labelKey: 'anytime.title' }
] as const;

export const KindSwitch = memo(function KindSwitch({ form }: { form: IEditorForm }): ReactElement {
  const { getText } = useLocalizer();
  const options = KINDS.filter(({ value }) => !form.isRoutine || value !== 'anytime').map(
    ({ value, labelKey }) => ({ value, label: getText(labelKey) })
  );

  return (
    <Controller
      control={form.control}
      name="kind"
      render={({ field }) => (
        <SegmentedControl
          label={getText('item.kind')}
          options={options}
          value={field.value}
          onChange={(kind) => form.setManualValues({ kind })}
        />
      )}
    />
  );
});
