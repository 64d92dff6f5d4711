@tailwind base;
@tailwind components;
@tailwind utilities;

:focus-visible {
  outline: 2px solid rgb(var(--brand));
  outline-offset: 2px;
}

/* A scrolling page or chart has no room outside its edges. */
[tabindex='0']:not([role]):focus-visible,
[role='tab']:focus-visible {
  outline-offset: -2px;
}

/* A field shows its focus on the box around it. */
input:focus-visible,
textarea:focus-visible,
[tabindex='-1']:focus-visible {
  outline: none;
}

select {
  appearance: none;
  text-overflow: ellipsis;
}
