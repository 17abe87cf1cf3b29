import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import {
  useDeferredValue,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentRef,
  type Ref,
} from 'react';
import { TextInput, type TextInputProps } from 'react-native';

/**
 * A sheet's content comes through a portal, so a value kept outside it arrives a render after the
 * keystroke, and the input would be set back to the old one. The typed text bridges that render.
 */
function useBridgedText({ value, onChangeText }: TextInputProps): TextInputProps {
  const [typed, setTyped] = useState<{ text: string }>();
  const waiting = useDeferredValue(typed) !== typed;
  return {
    value: waiting && value !== undefined ? typed?.text : value,
    onChangeText(text) {
      setTyped({ text });
      onChangeText?.(text);
    },
  };
}

/** A sheet only rises with the keyboard for its own kind of input. */
export function PanelAwareInput({
  ref,
  ...props
}: TextInputProps & { ref?: Ref<Pick<TextInput, 'focus' | 'blur'>> }) {
  const inSheet = useBottomSheetInternal(true) !== null;
  const bridged = useBridgedText(props);
  const input = useRef<ComponentRef<typeof BottomSheetTextInput> | TextInput>(null);
  useImperativeHandle(
    ref,
    () => ({
      focus: () => input.current?.focus(),
      blur: () => input.current?.blur(),
    }),
    [],
  );
  const Input = inSheet ? BottomSheetTextInput : TextInput;
  return (
    <Input
      ref={(node: typeof input.current) => void (input.current = node)}
      {...props}
      {...(inSheet && bridged)}
    />
  );
}
