// Most boxes and texts have only a style and children. As bare elements they skip react-native-web's
// per-element hooks and prop mapping, which take about a quarter of the time to draw a screen.
import { perObject } from '@school-pickup/core/memo';
import { StyleSheet, Text, View } from 'react-native';

const classesOf = perObject((style) => StyleSheet([style])[0]);

const isBare = (props) => Object.values(props).every((value) => value === undefined);

export function ViewPrimitive({ style, children, ...props }) {
  if (isBare(props)) return <div className={`box ${classesOf(style)}`}>{children}</div>;
  return (
    <View style={style} {...props}>
      {children}
    </View>
  );
}

export function TextPrimitive({ style, children, ...props }) {
  if (isBare(props))
    return (
      <span dir="auto" className={`text ${classesOf(style)}`}>
        {children}
      </span>
    );
  return (
    <Text style={style} {...props}>
      {children}
    </Text>
  );
}
