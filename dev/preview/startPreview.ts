import { createRuntime, type Runtime } from '../../src/runtime/createRuntime';
import type { FakePhone } from '../fakes/fakePhone';
import { createPreviewServices } from './createPreviewServices';
import { loadPersistedPhone } from './persistedPhone';
import { loadPreviewConfig, type PreviewConfig } from './previewConfig';
import { createPreviewControls, type PreviewControls } from './previewControls';
import { startSecondPhone, type SecondPhone } from './secondPhone';
import { connectTonePlayback } from './tonePlayback';

export interface Preview extends PreviewControls {
  config: PreviewConfig;
  phone: FakePhone;
  runtime: Runtime;
  /** Null when the preview has no backend. */
  secondPhone: SecondPhone | null;
}

declare global {
  /** Gives the end-to-end tests the controls at phone width, where the panel is hidden. */
  var emberwatchPreview: Preview | undefined;
}

export async function startPreview(): Promise<Preview> {
  const [config, phone] = await Promise.all([loadPreviewConfig(), loadPersistedPhone()]);
  connectTonePlayback(phone);
  const services = createPreviewServices(phone, config);
  const secondPhone = services.household && (await startSecondPhone(services.household, services));
  const runtime = createRuntime({ ...services, household: secondPhone?.appClient ?? null });
  const controls = createPreviewControls(runtime, phone, config);
  const preview = { config, phone, runtime, secondPhone, ...controls };

  // A restarted demo source has lost the clock offset. If it is down, the app shows the outage.
  void Promise.allSettled([preview.updateFeed()]);
  globalThis.emberwatchPreview = preview;
  return preview;
}
