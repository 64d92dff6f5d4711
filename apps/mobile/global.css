@tailwind base;
@tailwind components;
@tailwind utilities;

:focus-visible {
  outline: 2px solid rgb(var(--brand));
  outline-offset: 2px;
}

/* A field shows its focus on the box around it. */
input:focus-visible,
textarea:focus-visible,
[tabindex='-1']:focus-visible {
  outline: none;
}

select {
  appearance: none;
}
