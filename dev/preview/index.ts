import { router } from 'expo-router';

import { registerApp } from '../../src/register-app';
import { applyLaunchOptions } from '../apply-launch-options';
import { createDevelopmentServices } from '../development-services';
import { parseLaunchOptions } from '../launch-options';
import { emulateFontScale } from './emulate-font-scale';
import { createOffsetClock } from './offset-clock';
import { createPreviewServices } from './services/create-preview-services';

async function startPreview(): Promise<void> {
  const parameters = new URLSearchParams(location.search);
  const date = parameters.get('date');
  const fontScale = parameters.get('fontScale');
  const platformServices = await createPreviewServices();
  const clock = date ? createOffsetClock(date) : platformServices.clock;
  const services = createDevelopmentServices({ ...platformServices, clock });

  if (fontScale) emulateFontScale(Number(fontScale));
  await applyLaunchOptions(services, parseLaunchOptions(location.search));
  await window.beforePreviewStart?.(services);
  registerApp(services);
  window.preview = { services, router };
}

void startPreview();
