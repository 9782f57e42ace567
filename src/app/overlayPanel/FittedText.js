import {Text} from 'app/components';
import {useTextFit} from 'app/hooks/useTextFit';
import {layout} from 'app/theme';

/** Shows the wording and variant that `useTextFit` chooses. When even the last is too wide, it wraps. */
export function FittedText({texts, variants, width, ...textProps}) {
    const fitText = useTextFit();
    const {text, variant} = fitText({texts, variants, width});

    return (
        <Text variant={variant} style={layout.shrink} {...textProps}>
            {text}
        </Text>
    );
}
