import { Navigator } from 'expo-router';
import { memo } from 'react';

function Screens() {
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <div key={key} className="stacked" aria-hidden={index !== state.index}>
          {descriptors[key].render()}
        </div>
      ))}
    </NavigationContent>
  );
}

/** The router's own Stack would build a header for every screen, and lay a screen out again on each return. */
export const PlainStack = memo(function PlainStack() {
  return (
    <Navigator>
      <Screens />
    </Navigator>
  );
});
