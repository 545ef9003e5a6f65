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
    font-family: Inter, system-ui, sans-serif;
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
