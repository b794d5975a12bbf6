body {
  background-color: var(--page);
}

/* The router takes a covered screen out of the layout. Its list then measures
   every row as 0 high and draws them all, so it keeps its size instead. */
main [style*="display: none"] {
  /* biome-ignore lint/complexity/noImportantStyles: overrides an inline style */
  display: flex !important;
  visibility: hidden;
}
