@import 'tailwindcss' source('..');

/* The palette of LOOK.md. The theme provider sets color-scheme, which selects the side. */
@theme {
  --color-*: initial;
  --color-white: #ffffff;
  --color-scrim: #0f172ab3;
  --color-video: #020617;
  --color-background: light-dark(#f8fafc, #0f172a);
  --color-card: light-dark(#ffffff, #1e293b);
  --color-foreground: light-dark(#0f172a, #f8fafc);
  --color-muted: light-dark(#64748b, #94a3b8);
  --color-border: light-dark(#e2e8f0, #334155);
  --color-primary: light-dark(#2563eb, #60a5fa);
  --color-success: light-dark(#047857, #34d399);
  --color-danger: light-dark(#b91c1c, #f87171);
  --color-button: #2563eb;
  --color-blue: #1d4ed8;
  --color-blue-tint: #dbeafe;
  --color-green: #047857;
  --color-green-tint: #d1fae5;
  --color-orange: #9a3412;
  --color-orange-tint: #fed7aa;
  --color-red: #b91c1c;
  --color-red-tint: #fee2e2;
  --color-grey: #475569;
  --color-grey-tint: #e2e8f0;
}

@layer base {
  html {
    color-scheme: light dark;
  }
  html[data-theme='light'] {
    color-scheme: light;
  }
  html[data-theme='dark'] {
    color-scheme: dark;
  }
  * {
    @apply border-border;
  }
  body {
    @apply bg-background text-[0.9375rem]/5.5 wrap-break-word text-foreground antialiased;
  }
  :focus-visible {
    @apply outline-2 outline-offset-2 outline-primary;
  }
  button:enabled {
    @apply cursor-pointer;
  }
}
