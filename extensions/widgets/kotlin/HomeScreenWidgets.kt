package app.foldaway.widgets

import expo.modules.kotlin.exception.Exceptions
import expo.modules.kotlin.modules.Module
import expo.modules.kotlin.modules.ModuleDefinition

class HomeScreenWidgets : Module() {
    override fun definition() = ModuleDefinition {
        Name("HomeScreenWidgets")

        AsyncFunction("updateViews") { json: String ->
            val context = appContext.reactContext ?: throw Exceptions.ReactContextLost()
            WidgetStore.saveViews(context, json)
            WidgetStore.updateWidgets(context)
        }
    }
}
