import {View} from 'react-native';
import {Button} from 'app/components';
import {Sheet} from 'app/screenComponents';
import {layout} from 'app/theme';

export function ConfirmationSheet({title, description, cancelLabel, confirmLabel, onCancel, onConfirm}) {
    return (
        <Sheet title={title} description={description} onClose={onCancel}>
            <View style={layout.row}>
                <Button label={cancelLabel} variant="secondary" onPress={onCancel} style={layout.fill} />
                <Button label={confirmLabel} onPress={onConfirm} style={layout.fill} />
            </View>
        </Sheet>
    );
}
