import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { IEditorForm } from '@/lib/types/forms';

import { LineChips } from './parts/LineChips';
import { LinesPreview } from './parts/LinesPreview';
import { SuggestionChips } from './parts/SuggestionChips';

/** What follows a new title: an example, then recent titles, then what was read from it. */
export function TitleReading({ form }: { form: IEditorForm }): ReactElement {
  const reading = useWatch({ control: form.control, name: 'reading', exact: true });

  switch (reading.type) {
    case 'plainText':
      return <SuggestionChips form={form} />;
    case 'line':
      return <LineChips form={form} />;
    case 'lines':
      return <LinesPreview drafts={reading.drafts} onKeepAsText={form.keepTextPlain} />;
    case 'tooManyLines':
      return <View className="h-4" />;
  }
}
