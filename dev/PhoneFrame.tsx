import './phoneControls.css';
import './phoneFrame.css';

import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

const MIN_DESKTOP_WIDTH = 800;

interface PhoneFrameProps {
  /** Shown beside the frame. */
  panel: ReactNode;
  children: ReactNode;
}

/** Frames the app at phone size in a wide window. In a narrow one, the app fills the window. */
export function PhoneFrame({ panel, children }: PhoneFrameProps): ReactElement {
  const isDesktop = useWindowDimensions().width >= MIN_DESKTOP_WIDTH;
  return (
    <>
      {children}
      {isDesktop && <aside className="desktop-panel">{panel}</aside>}
    </>
  );
}
