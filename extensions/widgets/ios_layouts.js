// The 'widget' directive turns each function into source text that runs inside the widget extension.
// It cannot reference module scope. The extension supplies @expo/ui's views and modifiers as globals.
/* global HStack, Link, Spacer, VStack */
/* global accessibilityHidden, background, containerBackground, cornerRadius, font, foregroundStyle, frame */
/* global lineLimit, padding, privacySensitive, widgetURL */
/* eslint react/jsx-no-undef: ["error", { "allowGlobals": true }] */

export const todoLayout = ({ colors, todo }, { colorScheme }) => {
    'widget';
    // WidgetKit renders its placeholder with empty props.
    if (!todo) return <Spacer modifiers={[containerBackground('#808080', 'widget')]} />;
    const palette = colorScheme === 'dark' ? colors.dark : colors.light;
    return (
        <VStack
            alignment="leading"
            spacing={2}
            modifiers={[
                padding({ all: 16 }),
                frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
                containerBackground(palette.page, 'widget'),
                widgetURL(todo.url),
            ]}
        >
            <Image
                systemName={todo.symbol}
                size={26}
                color={palette[todo.iconColor]}
                modifiers={[accessibilityHidden()]}
            />
            <Spacer />
            <Text
                modifiers={[
                    font({ textStyle: 'title3', weight: 'bold' }),
                    foregroundStyle(palette[todo.titleColor]),
                    lineLimit(2),
                    privacySensitive(),
                ]}
            >
                {todo.title}
            </Text>
            <Text modifiers={[font({ textStyle: 'footnote' }), foregroundStyle(palette.quiet), lineLimit(1)]}>
                {todo.detail}
            </Text>
        </VStack>
    );
};

export const favoritesLayout = ({ colors, favorites }, { colorScheme }) => {
    'widget';
    if (!favorites) return <Spacer modifiers={[containerBackground('#808080', 'widget')]} />;
    const palette = colorScheme === 'dark' ? colors.dark : colors.light;
    const fillFrame = frame({ maxWidth: Infinity, maxHeight: Infinity });
    const renderRow = (index) => {
        const row = favorites.rows[index];
        if (!row) return <Spacer key={index} modifiers={[fillFrame]} />;
        return (
            <Link key={index} destination={row.url} modifiers={[fillFrame]}>
                <HStack
                    spacing={8}
                    modifiers={[
                        padding({ horizontal: 10 }),
                        fillFrame,
                        background(palette.card),
                        cornerRadius(12),
                    ]}
                >
                    <Image
                        systemName={row.symbol}
                        size={16}
                        color={palette[row.iconColor]}
                        modifiers={[frame({ width: 20 }), accessibilityHidden()]}
                    />
                    <Text
                        modifiers={[
                            font({ textStyle: 'subheadline', weight: 'bold' }),
                            foregroundStyle(palette[row.titleColor]),
                            lineLimit(1),
                            privacySensitive(),
                        ]}
                    >
                        {row.title}
                    </Text>
                    <Spacer />
                </HStack>
            </Link>
        );
    };
    return (
        <HStack
            spacing={2}
            modifiers={[
                padding({ all: 9 }),
                fillFrame,
                containerBackground(palette.page, 'widget'),
                widgetURL(favorites.url),
            ]}
        >
            <VStack alignment="leading" modifiers={[padding({ all: 7 })]}>
                <Image
                    systemName="star.fill"
                    size={26}
                    color={palette.accent}
                    modifiers={[accessibilityHidden()]}
                />
                <Spacer />
                <Text
                    modifiers={[
                        font({ textStyle: 'footnote', weight: 'bold' }),
                        foregroundStyle(palette.text),
                    ]}
                >
                    {favorites.title}
                </Text>
            </VStack>
            <VStack spacing={4} modifiers={[fillFrame]}>
                {favorites.rows.length > 0 ? (
                    [0, 1, 2].map(renderRow)
                ) : (
                    <Text modifiers={[font({ textStyle: 'subheadline' }), foregroundStyle(palette.quiet)]}>
                        {favorites.hint}
                    </Text>
                )}
            </VStack>
        </HStack>
    );
};
