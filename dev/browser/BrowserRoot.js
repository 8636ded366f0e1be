import { use } from 'react';
import { App } from '../../App';
import { createBrowserServices } from './createBrowserServices';
import { loadSampleData } from './loadSampleData';
import { emulatePhoneBehavior } from './phoneBehavior';

async function preparePreview() {
  const query = Object.fromEntries(new URLSearchParams(window.location.search));
  emulatePhoneBehavior({ fontScale: Number(query.fontScale ?? 1) });
  const services = await createBrowserServices(query);
  if (query.sampleData === '1') {
    await loadSampleData(services);
  }
  return services;
}

const servicesPromise = preparePreview();

export function BrowserRoot() {
  const services = use(servicesPromise);
  const DialogHost = services.dialogs.Host;
  return (
    <>
      <App services={services} />
      <DialogHost />
    </>
  );
}
