import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { mergeClasses } from './class-names';

const getTextClasses = cva('', {
  variants: {
    variant: {
      display: 'font-bold text-[28px] leading-[34px] tracking-[-0.5px]',
      title: 'font-bold text-[22px] leading-[28px] tracking-[-0.3px]',
      headline: 'font-semibold text-[17px] leading-[22px]',
      label: 'font-medium text-[15px] leading-[20px]',
      body: 'font-normal text-[15px] leading-[20px]',
      footnote: 'font-normal text-[13px] leading-[18px]',
      caption: 'font-normal text-[12px] leading-[16px]',
      overline: 'font-semibold text-[12px] uppercase leading-[16px] tracking-[0.5px]',
      mono: 'font-mono text-[13px] leading-[19px]',
    },
    tone: {
      foreground: 'text-foreground',
      muted: 'text-muted',
      primary: 'text-primary',
      onPrimary: 'text-onPrimary',
      success: 'text-success',
      warning: 'text-warning',
      destructive: 'text-destructive',
    },
  },
  defaultVariants: { variant: 'body', tone: 'foreground' },
});

/** WCAG asks for text at 200%. */
export const MAX_FONT_SCALE = 2;

type TextProps = NativeTextProps & VariantProps<typeof getTextClasses>;
export type TextTone = NonNullable<TextProps['tone']>;

export function Text({ variant, tone, className, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClasses(getTextClasses({ variant, tone }), className)}
      {...props}
    />
  );
}
