import {Image} from 'react-native';
import {iconImagesByKind} from 'app/assets/generated';

/** The bundled icon of a hero, item, emblem, spell or talent. An `iconKey` from a newer pack gets a fallback. */
export function GameIcon({kind, iconKey, size, style}) {
    const images = iconImagesByKind[kind];

    return (
        <Image
            source={images.get(iconKey) ?? images.get('fallback')}
            fadeDuration={0}
            style={[{width: size, height: size}, style]}
        />
    );
}
