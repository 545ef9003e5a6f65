@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  html {
    /* Keeps a focused field clear of a form's sticky footer. */
    @apply scroll-pb-28 scroll-pt-10;
  }

  summary {
    @apply w-fit cursor-pointer rounded py-0.5 text-sm font-medium hover:text-pen;
  }

  body {
    @apply bg-white text-[0.9375rem] leading-normal text-ink antialiased;
    overflow-wrap: break-word;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-pen;
  }

  .bg-night :focus-visible {
    @apply outline-white;
  }
}

@layer components {
  .control {
    @apply min-h-10 w-full rounded-lg border border-line bg-white px-3 py-1.5 text-ink placeholder:text-soft;
    @apply aria-[invalid=true]:border-stop aria-[invalid=true]:ring-1 aria-[invalid=true]:ring-stop;
  }

  .control-label {
    @apply mb-1 block text-sm font-medium;
  }

  select.control,
  .control[role='combobox'] {
    @apply appearance-none truncate bg-no-repeat pr-8;
    background-image: url('./chevron.svg');
    background-position: right 0.75rem center;
  }

  /* In a narrow window each row becomes a block of labelled values. */
  @media (max-width: 767px) {
    .responsive-table thead {
      @apply sr-only;
    }

    .responsive-table tbody tr {
      @apply grid grid-cols-2 gap-x-4 gap-y-2 py-3;
    }

    .responsive-table td::before {
      @apply block text-xs text-soft;
      content: attr(data-label) / '';
    }
  }

  .sidebar-item {
    @apply rounded-lg px-3 py-2 font-medium hover:bg-dusk aria-[current=page]:bg-dusk aria-[current=page]:text-brand;
  }

  .divided-list > li + li {
    @apply mt-3 border-t border-rule pt-3;
  }

  .link {
    @apply cursor-pointer rounded underline underline-offset-2 hover:text-pen;
  }
}
