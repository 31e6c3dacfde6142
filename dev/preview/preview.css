:root {
  --status-bar-height: 32px;
  --gesture-bar-height: 20px;
}

/* A desktop browser reports no insets. The safe-area provider measures this element's padding. */
body > div[style*='safe-area-inset'] {
  padding-top: var(--status-bar-height) !important;
  padding-bottom: var(--gesture-bar-height) !important;
}

/* Android's scroll indicators take no width. */
#root:not(:has(.workbench)) * {
  scrollbar-width: none;
}
