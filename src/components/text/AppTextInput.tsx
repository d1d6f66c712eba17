import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { getTextStyle } from '@/components/text/typography';
import { useTheme } from '@/hooks/useTheme';
import { MAX_FONT_SCALE } from '@/lib/constants/layout';

export function AppTextInput({ className = '', ...inputProps }: TextInputProps): ReactElement {
  const { palette, scheme } = useTheme();
  const navigation = useNavigation();
  const inputRef = useRef<TextInput>(null);

  // Hides the keyboard as soon as the sheet starts to close, or another one covers it.
  useEffect(() => navigation.addListener('blur', () => inputRef.current?.blur()), [navigation]);

  return (
    <TextInput
      ref={inputRef}
      className={`px-4 py-3.5 web:outline-none ${className}`}
      style={getTextStyle('row', palette.text)}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={palette.secondary}
      selectionColor={palette.accent}
      keyboardAppearance={scheme}
      disableFullscreenUI
      {...inputProps}
    />
  );
}
