import type { ParseKeys } from 'i18next';
import { createElement, type ComponentType, type ReactElement } from 'react';
import { Trans } from 'react-i18next';
import { Text as NativeText } from 'react-native';

import { Text, type TextProps } from './Text';
import { useTheme } from './theme';

/** TypeScript cannot instantiate `Trans` for the union of all keys. */
type AnyKeyTrans = ComponentType<Record<string, unknown>>;

interface RichTextProps extends Omit<TextProps, 'children'> {
  i18nKey: ParseKeys;
  /** Escaped before the tags are parsed. `count` selects the plural form. */
  values?: Record<string, string | number>;
}

/** Renders a translation whose `<b>` spans are bold. */
export function RichText({ i18nKey, values, ...textProps }: RichTextProps): ReactElement {
  const { typeface } = useTheme();
  return (
    <Text {...textProps}>
      {createElement(Trans as AnyKeyTrans, {
        i18nKey,
        values,
        count: typeof values?.count === 'number' ? values.count : undefined,
        components: { b: <NativeText style={typeface.weights.bold} /> },
        tOptions: { interpolation: { escapeValue: true } },
        shouldUnescape: true,
      })}
    </Text>
  );
}
