import { cva, type VariantProps } from 'class-variance-authority';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import { mergeClasses } from '../../lib/classNames';

export const getButtonClasses = cva(
  'inline-flex min-h-11 min-w-11 items-center justify-center gap-2 rounded-xl px-4 py-2 text-sm font-semibold transition active:scale-[0.98] disabled:opacity-60',
  {
    variants: {
      variant: {
        primary: 'bg-button text-white hover:bg-blue',
        emergency: 'bg-red text-white hover:brightness-90',
        secondary: 'border bg-card text-foreground hover:bg-background',
        danger: 'border bg-card text-danger hover:bg-background',
        text: 'px-2 text-primary hover:underline',
      },
    },
    defaultVariants: { variant: 'secondary' },
  },
);

export interface ButtonProps
  extends ComponentProps<'button'>, VariantProps<typeof getButtonClasses> {
  icon?: LucideIcon;
  loading?: boolean;
}

export function Button({
  variant,
  icon,
  loading,
  disabled,
  className,
  children,
  ...props
}: ButtonProps): ReactNode {
  const Icon = loading ? LoaderCircle : icon;
  return (
    <button
      type="button"
      disabled={disabled || loading}
      className={mergeClasses(getButtonClasses({ variant }), className)}
      {...props}
    >
      {Icon && (
        <Icon
          className={mergeClasses(
            'size-4.5 shrink-0',
            loading && 'animate-spin',
          )}
        />
      )}
      {children}
    </button>
  );
}
