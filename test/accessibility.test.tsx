import { readdirSync } from 'node:fs';

import { isHiddenFromAccessibility, screen } from 'expo-router/testing-library';

import { upsertDraft } from '@/database/drafts';

import { advanceTime, renderApp } from './helpers/render-app';
import { createScenarioDevice } from './helpers/scenario';
import { createTestServices } from './helpers/test-services';

/** The keys are the route files. The IDs are those of the demo scenario. */
const URLS_BY_ROUTE = {
  '(tabs)/index': '/',
  '(tabs)/ledger': '/ledger',
  '(tabs)/export': '/export',
  '(tabs)/settings': '/settings',
  '+not-found': '/unknown',
  advice: '/advice',
  backup: '/backup',
  'bill-entry': '/bill-entry',
  camera: '/camera?draftKey=draft&maxPhotoCount=20&title=1&subtitle=2',
  capture: '/capture?timePoint=preMoveOut',
  compare: '/compare?firstPhotoId=floor-in-1',
  disclaimer: '/disclaimer',
  onboarding: '/onboarding',
  'photo-import': '/photo-import',
  'photo-viewer': '/photo-viewer?photoIds=floor-in-1,wall-in-1&photoId=floor-in-1',
  'privacy-policy': '/privacy-policy',
  'record-editor': '/record-editor?recordId=floor-charge',
  residence: '/residence?residenceId=demo',
  restore: '/restore',
  'room/[roomId]': '/room/living',
  rooms: '/rooms',
};

const STATEFUL_ROLES = ['radio', 'checkbox', 'switch'];
const JAPANESE_TEXT = /[\u3040-\u30ff\u4e00-\u9fff]/;
const TRANSLATION_KEY = /^[a-z][A-Za-z]+\.[a-z][A-Za-z.]+$|{{/;

async function openRoute(url, language) {
  if (url === '/onboarding') return renderApp({ url, language });
  const { device, services } = await createTestServices(await createScenarioDevice('demo', language));
  upsertDraft(services.database, {
    key: 'draft',
    residenceId: 'demo',
    content: {},
    updatedAt: '2027-04-12T00:00:00.000Z',
  });
  await renderApp({ device, url, language });
  await advanceTime(1000);
}

function isControl(element) {
  const { onClick, onAccessibilityAction } = element.props;
  const isInteractive =
    element.type === 'TextInput' || onClick !== undefined || onAccessibilityAction !== undefined;
  return typeof element.type === 'string' && isInteractive && !isHiddenFromAccessibility(element);
}

function getText(node) {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

function findProblem(control, language) {
  const { props } = control;
  const role = control.type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole);
  const label = props['aria-label'] ?? props.accessibilityLabel ?? getText(control);
  const isChecked = props['aria-checked'] ?? props.accessibilityState?.checked;

  if (!label) return `A ${role} has no label`;
  if (!role) return `"${label}" has no role`;
  if (STATEFUL_ROLES.includes(role) && isChecked === undefined) return `"${label}" has no state`;
  if (TRANSLATION_KEY.test(label)) return `"${label}" is not translated`;
  if (language === 'ja' && !JAPANESE_TEXT.test(label)) return `"${label}" is not in Japanese`;
  return null;
}

test('the walk covers every route', () => {
  const routeNames = readdirSync('src/app', { recursive: true })
    .filter((fileName) => fileName.endsWith('.tsx') && !fileName.endsWith('_layout.tsx'))
    .map((fileName) => fileName.replace('.tsx', '').replaceAll('\\', '/'));
  expect(Object.keys(URLS_BY_ROUTE).sort()).toEqual(routeNames.sort());
});

describe.each(['ja', 'en'])('in %s', (language) => {
  test.each(Object.entries(URLS_BY_ROUTE))(
    'every control of %s has a role, a label and its state',
    async (_route, url) => {
      await openRoute(url, language);
      const controls = screen.UNSAFE_root.findAll(isControl);
      expect(controls.length).toBeGreaterThan(0);
      expect(controls.flatMap((control) => findProblem(control, language) ?? [])).toEqual([]);
    },
  );
});
