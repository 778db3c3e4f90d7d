import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { useStyles } from "./Card.styles";
import { Row } from "./Flex";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface CardProps {
  title?: string;
  /** Sits opposite the title. */
  action?: ReactNode;
  /** Children reach the edges, with a line between them: for list rows and tables. */
  flush?: boolean;
  /** Shares a row equally with its siblings. */
  fill?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, action, flush, fill, onPress, style, children, ...rest }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, flush ? styles.flush : styles.padded, fill && styles.fill, style];
  const content = (
    <>
      {title !== undefined && (
        <Row justify="space-between" wrap style={flush && styles.flushHeading}>
          <Text variant="subheading" level={2}>
            {title}
          </Text>
          {action}
        </Row>
      )}
      {flush
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {(index > 0 || title !== undefined) && <Divider />}
              {child}
            </Fragment>
          ))
        : children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...rest}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle}>{content}</View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}
