import './preview/preview.css';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { loadPanelFont } from './panel/loadPanelFont';
import { isWorkbenchPage, reloadOnLayoutChange } from './preview/pageLayout';
import { PreviewRoot } from './preview/PreviewRoot';
import { startPreviewApp } from './preview/startPreviewApp';
import { Workbench } from './preview/Workbench';

loadPanelFont();
reloadOnLayoutChange();

if (isWorkbenchPage()) {
  registerRootComponent(Workbench);
} else {
  void startPreviewApp().then((app) => {
    registerRootComponent(() => createElement(PreviewRoot, { app }));
  });
}
