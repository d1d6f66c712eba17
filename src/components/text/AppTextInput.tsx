import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { TYPOGRAPHY } from '@/components/text/AppText';
import { useTheme } from '@/hooks/useTheme';
import { MAX_FONT_SCALE } from '@/lib/constants/layout';

export function AppTextInput({ className = '', ...inputProps }: TextInputProps): ReactElement {
  const { palette, scheme } = useTheme();
  return (
    <TextInput
      className={`px-4 py-3.5 web:outline-none ${className}`}
      style={[TYPOGRAPHY.row, { color: palette.text }]}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={palette.secondary}
      selectionColor={palette.accent}
      keyboardAppearance={scheme}
      disableFullscreenUI
      {...inputProps}
    />
  );
}
