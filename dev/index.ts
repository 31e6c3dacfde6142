import './preview/preview.css';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { PreviewRoot } from './preview/PreviewRoot';
import { startPreviewApp } from './preview/startPreviewApp';
import { isWorkbenchPage, showWorkbench } from './preview/workbench';

if (isWorkbenchPage()) {
  showWorkbench();
} else {
  void startPreviewApp().then((app) => {
    registerRootComponent(() => createElement(PreviewRoot, { app }));
  });
}
